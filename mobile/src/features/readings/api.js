import { multipartOf } from '../../entities/attachment/multipart';
import { registersAsText } from '../../entities/reading/registers';
import { endpoints } from '../../shared/api/endpoints';

export const fetchReadings = async (client, meterId) =>
  (await client.get(endpoints.meterReadings(meterId))).data.readings;

export async function sendReading(client, { photo, ...values }) {
  const body =
    photo.length > 0 ? multipartOf({ ...values, ...registersAsText(values), photo }) : values;
  try {
    return (await client.post(endpoints.readings, body)).data.reading;
  } catch (error) {
    // When an answer is lost, the retry is refused for the very reading that the first try saved.
    const saved = error.body?.reading;
    if (saved?.valueHigh === values.valueHigh && saved.valueLow === values.valueLow) return saved;
    throw error;
  }
}
