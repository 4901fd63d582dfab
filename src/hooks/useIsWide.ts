import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** Whether the window has room for the sidebar and a desk layout. */
export const useIsWide = () => useWindowDimensions().width >= sizes.wideWindow;
