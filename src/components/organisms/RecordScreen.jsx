import LoadState from '@components/molecules/LoadState';
import { useRecordLookup } from '@hooks/useRecordLookup';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

/** Renders `children(record)`. Until the record is on the phone, shows its loading or error state under `title`. */
export default function RecordScreen({ entityName, path, id, title, children }) {
  const { record, error, retry } = useRecordLookup(entityName, path, id);
  if (record) return children(record);
  return (
    <ScreenFrame title={title}>
      <ScrollContent>
        <LoadState error={error} onRetry={retry} />
      </ScrollContent>
    </ScreenFrame>
  );
}
