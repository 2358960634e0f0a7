export { default } from "../../src/features/chat/ChatScreen.jsx";
