import { z } from 'zod';
import { findingsSchema } from '../../domain/schemas/caseInput';
import { checkInInputSchema } from '../../domain/schemas/checkIn';
import { instant } from '../../domain/schemas/fields';
import { itemInputSchema } from '../../domain/schemas/item';
import { noteInputSchema } from '../../domain/schemas/note';
import { photoEditSchema } from '../../domain/schemas/photo';
import { signOffInputSchema } from '../../domain/schemas/signOff';
import type { Routes } from '../http/routes';
import { changeRoutesOn } from './changeRoute';

const deletionSchema = z.object({ updatedAt: instant });

export const siteWorkRoutes: Routes = async (app, services) => {
  const route = changeRoutesOn(app, services);
  route('checkIn', checkInInputSchema);
  route('saveItem', itemInputSchema);
  route('deleteItem', deletionSchema);
  route('editPhoto', photoEditSchema);
  route('deletePhoto', deletionSchema);
  route('addNote', noteInputSchema);
  route('saveFindings', findingsSchema);
  route('signOff', signOffInputSchema);
  route('submit', z.object({}));
};
