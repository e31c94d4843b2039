import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { where } from '../../../test/simulation/facts';
import { pdfOf } from '../../files/pdf.test-data';
import { byItsAgent, secretOf } from '../closings/simulation.test-data';

export const commands = {
  attach: byItsAgent(closingFilesApi.attach, ({ rows, pick, newText }, { id: closingId }) => {
    const name = newText('Payoff');
    return {
      milestoneId: pick(where(rows.milestones, { closingId, privateTo: null })).id,
      file: pdfOf(name, name),
    };
  }),

  share: byItsAgent(closingFilesApi.share, ({ rows, pick }, { id: closingId, isListedHere }) => {
    const file = pick(
      where(rows.closingFiles, { closingId, side: isListedHere ? 'selling' : 'buying' }),
    );
    return { closingFileId: file.id, isShared: !file.isShared };
  }),
};

export const secrets = ({ rows }) =>
  rows.closingFiles.map(({ closingId, side, isShared, name }) =>
    secretOf(rows, closingId, isShared ? null : side, name),
  );
