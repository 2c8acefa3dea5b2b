import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

type DeepLinkState = { isNavigatorReady: boolean; pendingPath?: string };

const useDeepLinkStore = create<DeepLinkState>(() => ({ isNavigatorReady: false }));

/** Opens a path such as `news/<id>`, waiting for the navigator on a cold start. */
export function openDeepLink(path: string): void {
  useDeepLinkStore.setState({ pendingPath: path });
}

/** Returns the function that the navigator calls once it accepts actions. */
export function useNavigationReadiness(): () => void {
  useEffect(() => () => useDeepLinkStore.setState({ isNavigatorReady: false }), []);
  return () => useDeepLinkStore.setState({ isNavigatorReady: true });
}

/** Mounted inside the navigator. */
export function DeepLinkHandler(): null {
  const linkTo = useLinkTo();
  const { isNavigatorReady, pendingPath } = useDeepLinkStore();

  useEffect(() => {
    if (!isNavigatorReady || pendingPath === undefined) return;
    useDeepLinkStore.setState({ pendingPath: undefined });
    try {
      linkTo(`/${pendingPath.replace(/^\//, '')}`);
    } catch (error) {
      // A newer server can link to a screen that this version does not have.
      console.warn(`No screen matches path ${pendingPath}`, error);
    }
  }, [isNavigatorReady, linkTo, pendingPath]);

  return null;
}
