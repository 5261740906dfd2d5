import { matchesSearch } from '../../../src/services/files/name-search';
import { listNewestItems } from '../items';
import { selectPage } from '../pagination';
import { defineRoute } from '../router';

export const searchRoutes = [
  defineRoute('get', '/search', async ({ account, query }) => {
    const categories = query.getAll('category');
    const matches = listNewestItems(account)
      .filter((item) => matchesSearch(item.name, query.get('q') ?? ''))
      .filter((item) => categories.length === 0 || categories.includes(item.category));
    return selectPage(matches, query);
  }),
];
