import LoadState from '@components/molecules/LoadState';
import FormatterProvider from '@components/organisms/FormatterProvider';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { useForegroundEffect } from '@hooks/useForegroundEffect';
import { usePortalResource } from './usePortalApi';

/** Fetches the public `url`, whose body is a company or has one, and renders `children(body, reload)`. */
export default function ResourceScreen({ url, children }) {
  const { data, error, reload } = usePortalResource(url);
  useForegroundEffect(reload);
  if (data) return <FormatterProvider company={data.company ?? data}>{children(data, reload)}</FormatterProvider>;
  return (
    <ScreenFrame title="Truckside">
      <ScrollContent>
        <LoadState error={error} onRetry={reload} />
      </ScrollContent>
    </ScreenFrame>
  );
}
