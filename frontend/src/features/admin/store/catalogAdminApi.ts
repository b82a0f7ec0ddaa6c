import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type {
  CatalogCrop,
  Crop,
  CropPatch,
  Rule,
  StageInput,
  TaskTemplate,
} from '@ritumitra/domain';
import noop from 'lodash/noop';
import { cropsApi } from '../../../store';
import { adminApi, invalidateOnSuccess } from './adminApi';

interface StageId {
  cropId: string;
  key: string;
}

interface MutationLifecycle {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  queryFulfilled: Promise<unknown>;
}

/** An edit also renews the published catalogue, which the crop list and the pickers show. */
const CATALOG_MUTATION_OPTIONS = {
  invalidatesTags: invalidateOnSuccess('AdminCatalog'),
  onQueryStarted(_argument: unknown, { dispatch, queryFulfilled }: MutationLifecycle) {
    const options = { forceRefetch: true, subscribe: false };
    queryFulfilled.then(
      () => dispatch(cropsApi.endpoints.getCrops.initiate(undefined, options)),
      noop,
    );
  },
};

export const catalogAdminApi = adminApi.injectEndpoints({
  endpoints: (build) => ({
    getCatalogCrop: build.query<CatalogCrop, string>({
      query: (id) => ({ url: `/admin/crops/${id}` }),
      providesTags: ['AdminCatalog'],
    }),
    createCrop: build.mutation<CatalogCrop, Crop>({
      ...CATALOG_MUTATION_OPTIONS,
      query: (data) => ({ method: 'POST', url: '/admin/crops', data }),
    }),
    patchCrop: build.mutation<CatalogCrop, CropPatch & { id: string }>({
      ...CATALOG_MUTATION_OPTIONS,
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/crops/${id}`, data }),
    }),
    deleteCrop: build.mutation<unknown, string>({
      ...CATALOG_MUTATION_OPTIONS,
      query: (id) => ({ method: 'DELETE', url: `/admin/crops/${id}` }),
    }),
    saveStage: build.mutation<CatalogCrop, StageId & StageInput>({
      ...CATALOG_MUTATION_OPTIONS,
      query: ({ cropId, key, ...data }) => ({
        method: 'PUT',
        url: `/admin/crops/${cropId}/stages/${key}`,
        data,
      }),
    }),
    deleteStage: build.mutation<unknown, StageId>({
      ...CATALOG_MUTATION_OPTIONS,
      query: ({ cropId, key }) => ({
        method: 'DELETE',
        url: `/admin/crops/${cropId}/stages/${key}`,
      }),
    }),
    saveTemplate: build.mutation<TaskTemplate, TaskTemplate>({
      ...CATALOG_MUTATION_OPTIONS,
      query: (data) => ({ method: 'POST', url: '/admin/templates', data }),
    }),
    deleteTemplate: build.mutation<unknown, string>({
      ...CATALOG_MUTATION_OPTIONS,
      query: (id) => ({ method: 'DELETE', url: `/admin/templates/${id}` }),
    }),
    saveRule: build.mutation<Rule, Rule>({
      ...CATALOG_MUTATION_OPTIONS,
      query: (data) => ({ method: 'POST', url: '/admin/rules', data }),
    }),
    deleteRule: build.mutation<unknown, string>({
      ...CATALOG_MUTATION_OPTIONS,
      query: (id) => ({ method: 'DELETE', url: `/admin/rules/${id}` }),
    }),
  }),
});
