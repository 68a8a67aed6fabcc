import type { CoreDevice } from '../device';
import type { Disk } from '../redux/disk';

type Method = (...inputs: unknown[]) => Promise<unknown>;

/**
 * One workspace's view of the device. Once it is shut every write rejects, so a late download or
 * save can neither land after a sign-out's wipe nor pass for saved.
 */
export function openWriteGate(device: CoreDevice, disk: Disk) {
  const underWay = new Set<Promise<unknown>>();
  let isShut = false;

  async function pass(write: () => Promise<unknown>) {
    if (isShut) throw new Error('The workspace is closed');
    const writing = write();
    underWay.add(writing);
    return writing.finally(() => underWay.delete(writing));
  }

  const gated = <Service extends object>(service: Service, writes: (keyof Service)[]) =>
    new Proxy(service, {
      get(_, key) {
        const name = key as keyof Service;
        const member = service[name];
        if (typeof member !== 'function') return member;
        const method: Method = member.bind(service);
        return writes.includes(name)
          ? (...inputs: unknown[]) => pass(() => method(...inputs))
          : method;
      },
    });

  return {
    disk: gated(disk, ['write', 'removeUnder']),
    device: {
      ...device,
      files: gated(device.files, ['adopt', 'write', 'copy', 'remove']),
      secrets: gated(device.secrets, ['set', 'remove']),
      push: gated(device.push, ['show', 'schedule', 'clear']),
    },
    /** Resolves once the writes that had already begun have ended. */
    async shut(): Promise<void> {
      isShut = true;
      await Promise.allSettled([...underWay]);
    },
  };
}
