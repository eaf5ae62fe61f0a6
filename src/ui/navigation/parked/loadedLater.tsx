import { useEffect, useState, type ComponentType } from 'react';

import { Banner } from '@/ui/components/Banner';
import { useMessages } from '@/ui/hooks/useMessages';

type Screens = typeof import('./parkedScreens');

let loaded: Screens | undefined;

/** One file for all, since Expo puts whatever two such files share into the first load. */
export const loadScreens = async (): Promise<Screens> =>
  (loaded ??= await import('./parkedScreens'));

/** Unlike React's `lazy`, this tries again each time that the screen is opened. */
export const loadedLater = (name: keyof Screens): ComponentType =>
  function LoadedLater(props) {
    const [screens, setScreens] = useState<Screens | 'failed' | undefined>(loaded);
    const { missing } = useMessages('webApp').offlineCopy;
    useEffect(() => {
      loadScreens().then(setScreens, () => setScreens('failed'));
    }, []);

    if (!screens) return null;
    if (screens === 'failed') return <Banner tone="quiet" icon="cloud-off" title={missing} />;
    const Screen = screens[name] as ComponentType;
    return <Screen {...props} />;
  };
