type SortValue = string | number;

/** A comparator over one or more keys, free of the system's locale. */
export const by =
  <Row>(...keys: ((row: Row) => SortValue)[]) =>
  (left: Row, right: Row): number => {
    for (const key of keys) {
      const [a, b] = [key(left), key(right)];
      if (a !== b) return a < b ? -1 : 1;
    }
    return 0;
  };
