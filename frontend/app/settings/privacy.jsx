import LegalScreen from "../../src/features/legal/LegalScreen.jsx";

export default function PrivacyRoute() {
  return <LegalScreen document="privacy" />;
}
