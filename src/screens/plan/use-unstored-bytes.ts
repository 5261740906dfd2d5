import { useAlbumsQuery, useSelectionTotalsQuery } from '../../state/library';

/** The size of the phone's photos and videos that are not in the cloud. 0 until it is known. */
export function useUnstoredBytes(): number {
  const { data: albums = [] } = useAlbumsQuery();
  return useSelectionTotalsQuery(albums.map(({ id }) => id)).data?.remainingBytes ?? 0;
}
