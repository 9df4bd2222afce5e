import ChatScreen from '../../screens/common/chat/ChatScreen';

export default { coach: { Thread: ChatScreen } };
