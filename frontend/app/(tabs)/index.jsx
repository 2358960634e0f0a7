export { default } from "../../src/features/home/HomeScreen.jsx";
