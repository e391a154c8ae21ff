import { formatInteger } from "@rockhead/domain/numbers";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Fragment, type ReactElement, useState } from "react";

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;

interface PagedGroupProps<Item> {
  readonly title: string;
  readonly footnote?: string;
  readonly items: readonly Item[];
  readonly renderRow: (item: Item) => ReactElement;
}

/** One of several lists on a page that can each be long. Renders nothing without `items`. */
export function PagedGroup<Item>({
  title,
  footnote,
  items,
  renderRow,
}: PagedGroupProps<Item>): ReactElement | null {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <ListGroup title={title} footnote={footnote}>
      {items.slice(0, limit).map((item, index) => (
        <Fragment key={index}>{renderRow(item)}</Fragment>
      ))}
      {items.length > limit && (
        <ListRow
          title="Show more"
          value={`${formatInteger(items.length - limit)} left`}
          color="primary"
          hasChevron={false}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
