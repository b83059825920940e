import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { lazyComponent } from './lazyComponent';
import { hubLinks, screens } from './registry';
import { WithTabBar } from './TabBar';

function componentFor({ component, load, hub, withTabBar }) {
  const Content = component ?? lazyComponent(load);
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
