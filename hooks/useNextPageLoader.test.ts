import { renderHook } from '@testing-library/react-native';
import { useNextPageLoader } from './useNextPageLoader';

function renderLoader(overrides = {}) {
  const fetchNextPage = jest.fn();
  const idleQuery = { isEnabled: true, isFetching: false, hasNextPage: true, fetchNextPage };
  const { result, rerender } = renderHook(useNextPageLoader, {
    initialProps: { ...idleQuery, ...overrides },
  });
  return { fetchNextPage, reachEnd: result.current, finishFetch: () => rerender(idleQuery) };
}

test('fetches the next page at the end of the list', () => {
  const { fetchNextPage, reachEnd } = renderLoader();
  reachEnd();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('defers the next page until a refetch has finished', () => {
  const { fetchNextPage, reachEnd, finishFetch } = renderLoader({ isFetching: true });
  reachEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();
  finishFetch();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('fetches no further page for a call made while the next one loads', () => {
  const { fetchNextPage, reachEnd, finishFetch } = renderLoader({
    isFetching: true,
    isFetchingNextPage: true,
  });
  reachEnd();
  finishFetch();
  expect(fetchNextPage).not.toHaveBeenCalled();
});
