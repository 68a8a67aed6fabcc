import { useEffect, useSyncExternalStore } from 'react';
import { BrandMark } from '../../src/components/ui';
import type { FakePushGateway } from '../FakePushGateway';

export function AlertBanner({ push }: { push: FakePushGateway }) {
  const message = useSyncExternalStore(push.banner.subscribe, push.banner.get);
  useEffect(() => {
    const timer = setTimeout(() => push.banner.set(null), 6000);
    return () => clearTimeout(timer);
  }, [push, message]);

  return message ? (
    <section className="banner" aria-label="System notification">
      <button onClick={() => push.tap(message)}>
        <BrandMark size={32} />
        <span>
          <strong>{message.title}</strong> {message.body}
        </span>
      </button>
      <button aria-label="Swipe away" onClick={() => push.banner.set(null)}>
        ×
      </button>
    </section>
  ) : null;
}
