const AddPhotosButton = () => null;

export default AddPhotosButton;
