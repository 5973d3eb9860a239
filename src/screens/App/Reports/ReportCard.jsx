import LoadState from '@components/molecules/LoadState';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useApiResource } from '@hooks/useApiResource';

function ReportContent({ url, children }) {
  const { data, error, reload } = useApiResource(useWorkspace().api, url);
  return data && !error ? children(data) : <LoadState error={error} onRetry={reload} />;
}

/** A card that renders `children(report)` with the report at `url`. */
export default function ReportCard({ title, url, children }) {
  return (
    <SectionCard title={title}>
      <ReportContent key={url} url={url}>
        {children}
      </ReportContent>
    </SectionCard>
  );
}
