import { createPackCache } from '../packCache';

function createCacheFixture() {
  const loadPack = jest.fn(async (packName: string) => ({ '0-0-0': packName }));
  return { loadPack, readPack: createPackCache(loadPack, 2) };
}

describe('createPackCache', () => {
  it('shares one load between concurrent reads', async () => {
    const { loadPack, readPack } = createCacheFixture();

    const packs = await Promise.all([readPack('first'), readPack('first')]);

    expect(packs).toEqual([{ '0-0-0': 'first' }, { '0-0-0': 'first' }]);
    expect(loadPack).toHaveBeenCalledTimes(1);
  });

  it('evicts the least recently used pack when capacity is exceeded', async () => {
    const { loadPack, readPack } = createCacheFixture();

    for (const packName of ['first', 'second', 'first', 'third', 'first', 'second']) await readPack(packName);

    expect(loadPack.mock.calls.flat()).toEqual(['first', 'second', 'third', 'second']);
  });

  it('retries a pack whose load failed', async () => {
    const { loadPack, readPack } = createCacheFixture();
    loadPack.mockRejectedValueOnce(new Error('read failed'));

    await expect(readPack('first')).rejects.toThrow('read failed');

    await expect(readPack('first')).resolves.toEqual({ '0-0-0': 'first' });
  });
});
