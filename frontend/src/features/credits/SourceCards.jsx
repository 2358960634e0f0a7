import CreditCard from "./CreditCard.jsx";

export default function SourceCards({ sources }) {
  return sources.map(({ title, authors, licence, url }) => (
    <CreditCard key={title} title={title} author={authors} licence={licence} url={url} />
  ));
}
