import { Children, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

/** The pages must be constant: iOS rebuilds the pager when their count changes. */
export function NativePager({ pageIndex, onPageChange, children }) {
  const pagerRef = useRef(null);
  const [initialPage] = useState(pageIndex);
  const visiblePageRef = useRef(pageIndex);

  useEffect(() => {
    if (visiblePageRef.current !== pageIndex) pagerRef.current.setPage(pageIndex);
    visiblePageRef.current = pageIndex;
  }, [pageIndex]);

  // The event also fires after setPage, when the page is already known.
  function handlePageSelected({ nativeEvent: { position } }) {
    if (position === visiblePageRef.current) return;
    visiblePageRef.current = position;
    onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={styles.pager}
      initialPage={initialPage}
      onPageSelected={handlePageSelected}
    >
      {Children.map(children, (page) => (
        <View collapsable={false}>{page}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
