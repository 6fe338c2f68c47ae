import { object, type ObjectSchema } from 'yup';
import { createNameSchema } from './textSchemas';

export interface ArtistFormValues {
  name: string;
}

export const artistFormSchema: ObjectSchema<ArtistFormValues> = object({
  name: createNameSchema('Enter the artist’s name.'),
});
