import { describe, expect, it } from 'vitest';

import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';

import { createTestContext } from '../../support/testContext';

describe('deleteResidualData', () => {
  it('deletes every PDF', async () => {
    const context = await createTestContext();
    const { services } = context;
    await services.reportExporter.createPdf('earlier', 'earlier.pdf');

    await deleteResidualData(context);

    expect(services.reportExporter.htmlByUri.size).toBe(0);
  });

  it('resolves when the deletion fails', async () => {
    const reportExporter = { deletePdfs: () => Promise.reject(new Error('Simulated failure')) };
    const context = await createTestContext({ services: { reportExporter } });
    await expect(deleteResidualData(context)).resolves.toBeUndefined();
  });
});
