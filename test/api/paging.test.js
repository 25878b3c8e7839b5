import { fetchAllPages } from '../../api/paging';

describe('fetchAllPages', () => {
  it('returns each item of every page once', async () => {
    const pagesByOffset = {
      0: { items: [{ id: 'a' }, { id: 'b' }], hasMore: true },
      200: { items: [{ id: 'b' }, { id: 'c' }], hasMore: false },
    };

    const { items } = await fetchAllPages(async ({ offset }) => pagesByOffset[offset]);

    expect(items).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  });
});
