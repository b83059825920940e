import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { lazyComponent } from './lazyComponent';
import { loadFromChunk } from './loadFromChunk';
import { hubLinks, screens } from './registry';
import { WithTabBar } from './TabBar';

function componentFor({ name, component, chunk, hub, withTabBar }) {
  const Content = component ?? lazyComponent(() => loadFromChunk(chunk, name));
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
