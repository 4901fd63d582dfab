import { LinkRequestForm } from './LinkRequestForm';

export default function RequestLinkScreen() {
  return <LinkRequestForm kind="magic" />;
}
