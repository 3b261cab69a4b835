import { defineConfig } from 'orval';

export default defineConfig({
  api: {
    input: 'server/openapi.json',
    output: {
      target: 'services/api/generated/api.ts',
      mode: 'split',
      client: 'axios-functions',
      prettier: true,
      optionsParamRequired: true,
      override: {
        enumGenerationType: 'union',
        // The client argument is required, so the `params` argument before it must be too.
        transformer: (operation) => ({
          ...operation,
          props: operation.props.map((prop) => ({
            ...prop,
            implementation: prop.implementation.replace('params?:', 'params:'),
          })),
        }),
        mutator: { path: 'services/api/sendRequest.ts', name: 'sendRequest' },
      },
    },
  },
});
