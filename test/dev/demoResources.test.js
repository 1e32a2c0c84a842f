import { RESOURCE_KINDS } from '../../constants/model';
import { demo } from '../../dev/demo';
import { resourceSchema } from '../../utils/schema';

describe.each(demo.workspace.pois)('the demo POI $name', ({ name, resources }) => {
  test('has a valid resource of every kind', () => {
    const kinds = resources.map((resource) => resourceSchema.parse(resource).kind);
    expect(new Set(kinds)).toEqual(new Set(RESOURCE_KINDS));
  });

  test('is named by each of its intranet pages', () => {
    const pages = resources.filter(({ kind }) => ['workOrder', 'intranet'].includes(kind));
    for (const { value } of pages) expect(demo.getPageHtml(value)).toContain(name);
  });
});
