const ClientListScreen = () => null;

export default ClientListScreen;
