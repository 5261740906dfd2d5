import { readProjectFile } from './project-files';

const { schemas } = JSON.parse(readProjectFile('server/openapi.json')).components;
const modelSource = readProjectFile('targets/file-provider/ApiModels.swift');

const SWIFT_TYPES = { boolean: 'Bool', integer: 'Int64', string: 'String' };

const DECODED_FIELDS = [...modelSource.matchAll(/struct (\w+): Decodable {([^}]*)}/g)].flatMap(
  ([, model, body]) =>
    [...body.matchAll(/let (\w+): (\S+)/g)].map(([, field, type]) => ({ model, field, type })),
);

function getSwiftType(schema) {
  if (schema.anyOf) return `${getSwiftType(schema.anyOf.find(({ type }) => type !== 'null'))}?`;
  if (schema.type === 'array') return `[${getSwiftType(schema.items)}]`;
  if (schema.format === 'date-time') return 'Date';
  if (!schema.$ref) return SWIFT_TYPES[schema.type];
  const name = schema.$ref.split('/').pop();
  return schemas[name].type === 'object' ? name : getSwiftType(schemas[name]);
}

describe('the File Provider extension', () => {
  it.each(DECODED_FIELDS)('decodes $model.$field as the API types it', ({ model, field, type }) => {
    expect(type).toBe(getSwiftType(schemas[model].properties[field]));
  });

  it('branches on error codes that the API has', () => {
    const source = readProjectFile('targets/file-provider/ProviderErrors.swift');

    const codes = source.match(/(?<=")\w+(?=")/g);

    expect(schemas.ErrorCode.enum).toEqual(expect.arrayContaining(codes));
  });
});
