import { isValidReportPeriod } from '@truckside/domain/reports';
import { CLOSED_REQUEST_STATUSES } from '@truckside/domain/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateRangePicker from '@components/molecules/DateRangePicker';
import PickerButton from '@components/molecules/PickerButton';
import OptionPicker from '@components/organisms/OptionPicker';
import { useWorkspace } from '@context/SessionContext';
import { useRecord } from '@hooks/useRecords';
import { useWorkOrderOptionBuilder } from '@hooks/useWorkOrderOptionBuilder';
import { sortClients } from '@repositories/clients';
import { findWorkOrderDoc } from '@repositories/financialDocs';
import { getRequestTitle } from '@repositories/requests';
import { getWorkOrderHeading, sortWorkOrdersByProximity } from '@repositories/workOrders';
import { sortByKey } from '@utils/collections';

const workOrderSource = {
  field: 'workOrderId',
  entityName: 'workOrders',
  getLabel: getWorkOrderHeading,
  sortRecords: sortWorkOrdersByProximity,
};

const SOURCES_BY_DOC_TYPE = {
  estimate: {
    field: 'requestId',
    entityName: 'requests',
    getLabel: getRequestTitle,
    sortRecords: (requests) => sortByKey(requests, (request) => request.createdAt, { isDescending: true }),
    isOffered: (request) => !CLOSED_REQUEST_STATUSES.includes(request.status),
  },
  invoice: {
    ...workOrderSource,
    isOffered: ({ id, status }, view) => status === 'done' && !findWorkOrderDoc(view, id, 'invoice'),
  },
  client_letter: { field: 'clientId', entityName: 'clients', getLabel: ({ name }) => name, sortRecords: sortClients },
  office_note: workOrderSource,
};

function SourcePicker({ source, sources, onChange }) {
  const { field, entityName, getLabel, sortRecords, isOffered = () => true } = source;
  const { t } = useTranslation('assistant');
  const { view } = useWorkspace();
  const buildWorkOrderOption = useWorkOrderOptionBuilder();
  const [isOpen, setIsOpen] = useState(false);
  const selectedRecord = useRecord(entityName, sources[field]);
  const label = t(`fields.${field}`);

  function buildOption(record) {
    if (entityName === 'workOrders') return buildWorkOrderOption(record);
    const description = view.getRecord('clients', record.clientId)?.name ?? record.address;
    return { value: record.id, label: getLabel(record), description };
  }

  function listOptions() {
    const records = view.listRecords(entityName).filter((record) => isOffered(record, view));
    return sortRecords(records).map(buildOption);
  }

  return (
    <>
      <PickerButton label={label} text={selectedRecord && getLabel(selectedRecord)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionPicker
          title={label}
          options={[{ value: null, label: t('noSource') }, ...listOptions()]}
          selectedValues={[selectedRecord?.id ?? null]}
          onSelect={(id) => onChange({ [field]: id })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Edits `sources`: the fields of a draft request that name the record or the period to draft from. */
export default function SourceFields({ docType, sources, onChange }) {
  const { t } = useTranslation('assistant');
  if (docType !== 'report') {
    return <SourcePicker source={SOURCES_BY_DOC_TYPE[docType]} sources={sources} onChange={onChange} />;
  }
  return (
    <DateRangePicker
      {...sources.period}
      error={isValidReportPeriod(sources.period) ? undefined : t('periodLimit')}
      onChange={(firstDate, lastDate) => onChange({ period: { firstDate, lastDate } })}
    />
  );
}
