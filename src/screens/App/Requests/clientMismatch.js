import { i18n } from '@i18n/translations';
import { joinDetails } from '@utils/text';

export function formatClientMismatch(request, client) {
  return i18n.t('requests:mismatch.message', {
    requester: joinDetails(request.name, request.address),
    client: joinDetails(client.name, client.address),
  });
}
