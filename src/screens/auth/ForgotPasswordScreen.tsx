import { LinkRequestForm } from './LinkRequestForm';

export default function ForgotPasswordScreen() {
  return <LinkRequestForm kind="reset" />;
}
