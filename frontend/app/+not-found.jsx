export { default } from "../src/components/NotFoundScreen.jsx";
