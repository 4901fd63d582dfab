import {
  DrawerActions,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  createElement,
  type ReactNode,
  Suspense,
  type SuspenseProps,
  useDeferredValue,
  useMemo,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '../components/screen/Screen';
import { Splash } from '../components/screen/Splash';
import { Skeleton } from '../components/states/Skeleton';
import { useMembership, useSession } from '../session/useSession';
import { AccessDenied, Crashed, NotFound } from './DeadEnds';
import { componentOf, FEATURES } from './registry';
import { RoleGate } from './RoleGate';
import { mayOpen, ROUTES, type ScreenName } from './routes';
import { type ScreenInfo, ScreenInfoContext } from './screenInfo';
import { useScreenParams } from './useScreenParams';

function useInfo(name: ScreenName): ScreenInfo {
  const navigation = useNavigation();
  const inView = useIsFocused();
  const [{ schoolId }] = useScreenParams<'SchoolDetail'>();
  const role = useSession().membership?.role;
  return useMemo(
    () => ({
      name,
      inView,
      schoolId,
      Bell:
        role && mayOpen(role, 'Notifications') && ROUTES[name].kind !== 'entry'
          ? FEATURES.find(({ Bell }) => Bell)?.Bell
          : undefined,
      ...(ROUTES[name].kind === 'section'
        ? { openMenu: () => navigation.dispatch(DrawerActions.openDrawer()) }
        : { goBack: () => navigation.goBack() }),
    }),
    [name, inView, schoolId, role, navigation],
  );
}

/** React holds a fallback for 300 ms once it is shown, but shows a deferred screen as soon as its code is there. */
const WhileLoading = ({ fallback, children }: SuspenseProps) => (
  <Suspense fallback={fallback}>
    {useDeferredValue(children, fallback)}
  </Suspense>
);

function IfAllowed({
  name,
  children,
}: {
  name: ScreenName;
  children: ReactNode;
}) {
  const loading = (
    <Screen>
      <Skeleton />
    </Screen>
  );
  return mayOpen(useMembership().role, name) ? (
    <WhileLoading fallback={loading}>{children}</WhileLoading>
  ) : (
    <AccessDenied />
  );
}

/** Stands behind every route: checks the role, loads the screen and contains its faults. */
export function ScreenHost() {
  const name = useRoute().name as ScreenName;
  const screen = useMemo(
    () => createElement(componentOf(name) ?? NotFound),
    [name],
  );
  return (
    <ScreenInfoContext value={useInfo(name)}>
      <ErrorBoundary FallbackComponent={Crashed}>
        {ROUTES[name].kind === 'entry' ? (
          <WhileLoading fallback={<Splash />}>{screen}</WhileLoading>
        ) : (
          <RoleGate>
            <IfAllowed name={name}>{screen}</IfAllowed>
          </RoleGate>
        )}
      </ErrorBoundary>
    </ScreenInfoContext>
  );
}
