/**
 * Defines the queued create, update and delete of an entity, as the types `<entityName>.create` and so on. Their
 * titles are `mutations.create`, `mutations.update` and `mutations.delete` in the translation namespace `namespace`.
 *
 * @param {object} options
 * @param {string} options.entityName
 * @param {string} options.path The entity's REST collection.
 * @param {string} [options.namespace]
 * @param {object} [options.defaults] Fields that the server adds to a new record.
 * @param {string[]} [options.contentFields]
 * @param {(record: object) => string} options.getLabel
 */
export function defineRecordMutations({ entityName, path, namespace = entityName, defaults, contentFields, getLabel }) {
  const types = {
    [`${entityName}.create`]: {
      titleKey: `${namespace}:mutations.create`,
      contentFields,
      buildRequest: ({ recordId, payload }) => ({ method: 'POST', url: path, data: { ...payload, id: recordId } }),
      apply: (draft, { recordId, payload }) =>
        draft.insertRecord(entityName, { ...defaults, ...payload, id: recordId }),
    },
    [`${entityName}.update`]: {
      titleKey: `${namespace}:mutations.update`,
      contentFields,
      buildRequest: ({ recordId, payload }) => ({ method: 'PATCH', url: `${path}/${recordId}`, data: payload }),
      apply: (draft, { recordId, payload }) => draft.patchRecord(entityName, recordId, payload),
    },
    [`${entityName}.delete`]: {
      titleKey: `${namespace}:mutations.delete`,
      buildRequest: ({ recordId }) => ({ method: 'DELETE', url: `${path}/${recordId}` }),
      apply: (draft, { recordId }) => draft.removeRecord(entityName, recordId),
    },
  };

  function enqueueOperation(workspace, operation, record, payload = {}) {
    const label = getLabel({ ...record, ...payload });
    return workspace.enqueueMutation({ type: `${entityName}.${operation}`, recordId: record.id, payload, label });
  }

  return {
    types,
    /** Returns the new record's id. */
    async createRecord(workspace, fields) {
      const id = workspace.services.createId();
      await enqueueOperation(workspace, 'create', { id }, fields);
      return id;
    },
    /** `changes` holds only the fields that the user changed, so that other people's edits survive. */
    async updateRecord(workspace, record, changes) {
      if (Object.keys(changes).length > 0) await enqueueOperation(workspace, 'update', record, changes);
    },
    deleteRecord: (workspace, record) => enqueueOperation(workspace, 'delete', record),
  };
}
