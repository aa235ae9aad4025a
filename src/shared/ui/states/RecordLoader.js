import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { QueryContent } from './QueryContent';

/**
 * Renders the form screen `children(record)` once `query` has data, and the query's state before.
 * A skipped query stands for a new record, so `record` is undefined.
 */
export function RecordLoader({ query, title, errorTitle, children }) {
  if (query.isUninitialized || query.currentData) return children(query.currentData);
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryContent query={query} errorTitle={errorTitle} />
      </ScrollBody>
    </Screen>
  );
}
