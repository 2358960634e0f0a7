import LegalScreen from "../../src/features/legal/LegalScreen.jsx";

export default function TermsRoute() {
  return <LegalScreen document="terms" />;
}
