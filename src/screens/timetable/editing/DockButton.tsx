import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';

const LABELLED_FROM = 1240;

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Has its label only where that leaves room for the words beside it. */
export const DockButton = (props: Props) =>
  useWindowDimensions().width >= LABELLED_FROM ? (
    <Button variant="text" {...props} />
  ) : (
    <IconButton {...props} />
  );
