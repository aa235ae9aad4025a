import { api } from '.';

/** RTK Query exposes an endpoint's definition only to an `enhanceEndpoints` callback. */
export function getEndpointDefinition(endpointName) {
  let definition;
  api.enhanceEndpoints({ endpoints: { [endpointName]: (value) => (definition = value) } });
  return definition;
}
