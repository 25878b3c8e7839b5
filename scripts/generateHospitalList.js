// Writes the bundled hospital list from the server at EXPO_PUBLIC_API_URL.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(__dirname, '../assets/data/hospitals.json');

async function writeHospitalList(apiUrl) {
  const response = await fetch(`${apiUrl.replace(/\/+$/, '')}/directory`);
  if (!response.ok) throw new Error(`status ${response.status}`);
  const { items } = await response.json();
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ etag: response.headers.get('etag'), items })}\n`);
  console.log(`Wrote ${items.length} hospitals.`);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
writeHospitalList(apiUrl).catch((error) => {
  console.error(`Cannot fetch /directory from EXPO_PUBLIC_API_URL ("${apiUrl}"): ${error.message}`);
  process.exitCode = 1;
});
