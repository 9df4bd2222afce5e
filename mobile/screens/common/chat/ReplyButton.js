const ReplyButton = () => null;

export default ReplyButton;
