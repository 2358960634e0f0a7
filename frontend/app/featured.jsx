export { default } from "../src/features/library/FeaturedScreen.jsx";
