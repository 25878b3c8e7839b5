package importfile

import (
	"encoding/csv"
	"math/rand/v2"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const (
	cleanHeader = "source_id,name,lat,lng,phone,icu_beds\n"
	cleanRow    = "0099001,Piñon's Hospital,42.5,-75.25,+16075550101,12\n"
	cleanFile   = cleanHeader + cleanRow
)

func parseContent(t *testing.T, content string, options Options) File {
	t.Helper()
	file, err := parseFile(strings.NewReader(content), options)
	require.NoError(t, err)
	return file
}

func parseValues(t *testing.T, content string, options Options) Entry {
	t.Helper()
	file := parseContent(t, content, options)
	require.Empty(t, file.Problems)
	return getOnlyEntryValues(t, file)
}

// getOnlyEntryValues omits the fields that quote the file.
func getOnlyEntryValues(t *testing.T, file File) Entry {
	t.Helper()
	require.Len(t, file.Entries, 1)
	entry := *file.Entries[0]
	entry.Line, entry.positionHeaders, entry.positionText = 0, "", ""
	return entry
}

func editCleanFile(oldAndNew ...string) string {
	return strings.NewReplacer(oldAndNew...).Replace(cleanFile)
}

func TestSpreadsheetFormsEqualCleanFile(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)
	for form, content := range map[string]string{
		"semicolons":               editCleanFile(",", ";"),
		"tabs":                     editCleanFile(",", "\t"),
		"CRLF":                     editCleanFile("\n", "\r\n"),
		"CR":                       editCleanFile("\n", "\r"),
		"byte-order mark":          "\ufeff" + cleanFile,
		"UTF-16":                   utf16File,
		"header case and spacing":  editCleanFile("source_id", " Source ID", "icu_beds", "ICU-Beds"),
		"header aliases":           editCleanFile("source_id", "ID", "lat", "Latitude", "lng", "Longitude", "phone", "Telephone"),
		"title rows":               "sep=,\nName,\"Hospitals\" of the region\n\n" + cleanFile,
		"empty rows":               cleanHeader + "\n,,,,,\n" + cleanRow + " , \n",
		"repeated header":          cleanFile + cleanHeader,
		"trailing empty columns":   editCleanFile("\n", ",,\n"),
		"padded cells":             editCleanFile(",", "\u00a0, "),
		"decimal commas":           editCleanFile(",", ";", ".", ","),
		"quoted decimal commas":    editCleanFile("42.5", `"42,5"`),
		"hemisphere letters":       editCleanFile("42.5", "42.5° N", "-75.25", "75.25° W"),
		"id without leading zeros": editCleanFile("0099001", "99001"),
		"id as a formula":          editCleanFile("0099001", `="0099001"`),
		"id with digit grouping":   editCleanFile("0099001", `"99,001"`),
		"integers with a fraction": editCleanFile("0099001", "99001.0", "+16075550101,12", "16075550101.0,12.00"),
		"national telephone":       editCleanFile("+16075550101", "(607) 555-0101"),
		"typographic punctuation":  editCleanFile("'", "’", "-", "−"),
		"full-width characters":    editCleanFile("42", "４２", "H", "Ｈ"),
		"decomposed accents":       editCleanFile("ñ", "n\u0303"),
	} {
		t.Run(form, func(t *testing.T) {
			assert.Equal(t, parseValues(t, cleanFile, Options{}), parseValues(t, content, Options{}))
		})
	}
}

func TestColumnOrderAndDelimiterDoNotChangeResult(t *testing.T) {
	headers := []string{"source_id", "name", "lat", "lng", "address", "city", "icu_beds", "remarks"}
	cells := []string{"7", `The "Lake"; North, East`, "42,5", "-75.25", "1 Shore Road\nSuite 4", "", "12", "name,lat;lng"}
	random := rand.New(rand.NewPCG(1, 2))
	generateFile := func() string {
		random.Shuffle(len(headers), func(first, second int) {
			headers[first], headers[second] = headers[second], headers[first]
			cells[first], cells[second] = cells[second], cells[first]
		})
		var content strings.Builder
		writer := csv.NewWriter(&content)
		writer.Comma = delimiters[random.IntN(len(delimiters))]
		require.NoError(t, writer.WriteAll([][]string{headers, cells}))
		return content.String()
	}
	expected := parseValues(t, generateFile(), Options{})

	for range 100 {
		content := generateFile()
		require.Equal(t, expected, parseValues(t, content, Options{}), content)
	}
}

func TestColumnOptionOverridesOwnHeader(t *testing.T) {
	options := Options{HeaderByColumn: map[string]string{"name": "facility name"}}

	entry := parseValues(t, "id,name,Facility Name,lat,lng\n1,Owner,Lakeview,42,-75\n", options)

	assert.Equal(t, "Lakeview", entry.Name)
}

func TestEncodingOptionDecodesText(t *testing.T) {
	entry := parseValues(t, editCleanFile("ñ", "\xf1"), Options{Encoding: "windows-1252"})

	assert.Equal(t, "Piñon's Hospital", entry.Name)
}

func TestPhoneRegionOptionSetsCountryCode(t *testing.T) {
	entry := parseValues(t, editCleanFile("+16075550101", "0113 555 0101"), Options{PhoneRegion: "gb"})

	assert.Equal(t, new("+441135550101"), entry.Phone)
}

func TestSourceOptionPrefixesID(t *testing.T) {
	assert.Equal(t, "ny:99001", parseValues(t, cleanFile, Options{Source: "NY"}).SourceID)
}

func TestUnusableFileErrorNamesCause(t *testing.T) {
	for expectedMessage, content := range map[string]string{
		"has no header row":                     "",
		"no rows below its header":              cleanHeader,
		`line 2 lacks the columns ["name"]`:     "Title\n" + editCleanFile("name", "Facility"),
		`columns ["name"] more than once`:       editCleanFile("phone", "NAME"),
		"save it as CSV":                        "PK\x03\x04\x00\x00",
		"line 2 has an unclosed quotation mark": editCleanFile("Piñon", `"Piñon`) + cleanRow,
		"exceeds the limit of 200000 rows":      cleanHeader + strings.Repeat("1,,,,,,\n", maxRowCount+1),
	} {
		_, err := parseFile(strings.NewReader(content), Options{})

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestInvalidOptionErrorNamesOption(t *testing.T) {
	for expectedMessage, options := range map[string]Options{
		`--encoding ("ansi")`:        {Encoding: "ansi"},
		`--phone-region ("USA")`:     {PhoneRegion: "USA"},
		`--source ("a:b")`:           {Source: "a:b"},
		`--column name ("title")`:    {HeaderByColumn: map[string]string{"title": "name"}},
		`lacks the columns ["Town"]`: {HeaderByColumn: map[string]string{"city": "Town"}},
	} {
		_, err := parseFile(strings.NewReader(cleanFile), options)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestReadRejectsFileOverSizeLimit(t *testing.T) {
	path := filepath.Join(t.TempDir(), "large.csv")
	require.NoError(t, os.WriteFile(path, []byte(cleanFile), 0o600))
	require.NoError(t, os.Truncate(path, 100_000_001))

	_, err := Read(path, Options{})

	assert.ErrorContains(t, err, "exceeds the limit of 100 MB")
}
