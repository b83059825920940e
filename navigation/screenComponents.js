import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { lazyComponent } from '../components/ui/lazyComponent';
import { loadEntry } from './loadEntry';
import { hubLinks, screens } from './registry';
import { WithTabBar } from './TabBar';

function componentFor(screen) {
  const { bundled, hub, withTabBar } = screen;
  const Content = bundled ? bundled().default : lazyComponent(() => loadEntry(screen));
  const hubProps = hub && { links: hubLinks(hub) };

  function RegisteredScreen(props) {
    const content = (
      <ErrorBoundary>
        <Content {...props} {...hubProps} />
      </ErrorBoundary>
    );
    return withTabBar ? <WithTabBar>{content}</WithTabBar> : content;
  }

  return Object.assign(RegisteredScreen, { preload: Content.preload });
}

export const screenComponents = Object.fromEntries(
  screens.map((screen) => [screen.name, componentFor(screen)]),
);
