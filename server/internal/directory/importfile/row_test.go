package importfile

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
)

func TestInvalidRowNamesLineColumnAndValue(t *testing.T) {
	for expectedMessage, content := range map[string]string{
		`line 2, column "name": "" is not a value`:                       editCleanFile("Piñon's Hospital", ""),
		`line 2, column "lat": "91" is not in decimal degrees`:           editCleanFile("42.5", "91"),
		`line 2, column "lat": "NaN" is not in decimal degrees`:          editCleanFile("42.5", "NaN"),
		`line 2, column "lng": "-75.25 E" is not in decimal degrees`:     editCleanFile("-75.25", "-75.25 E"),
		`line 2, column "lng": "-999" is not a value`:                    editCleanFile("-75.25", "-999"),
		`line 2, column "source_id": "9.9E+4" is in scientific notation`: editCleanFile("0099001", "9.9E+4"),
		`line 2, column "lat, lng": "42.5, 75.25" is in Asia`:            editCleanFile("-75.25", "75.25"),
		"latitude and longitude are swapped":                             editCleanFile("42.5,-75.25", "-75.25,42.5"),
		"line 2 has 8 cells, but the header has 6":                       editCleanFile(".", ","),
		"--encoding windows-1252":                                        editCleanFile("ñ", "\xf1"),
		"is longer than 200 characters":                                  editCleanFile("ñ", strings.Repeat("n", 200)),
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			file := parseContent(t, content, Options{})

			assert.Empty(t, file.Entries)
			require.Len(t, file.Problems, 1)
			assert.Contains(t, file.Problems[0].String(), expectedMessage)
		})
	}
}

func TestRepeatedIDIsInvalid(t *testing.T) {
	file := parseContent(t, cleanFile+"\n99001,Other,42,-75,,\n", Options{})

	assert.Equal(t, []Problem{{Line: 4, Column: "source_id", Value: "99001", Message: "repeats the id of line 2"}}, file.Problems)
}

func TestUnreadableOptionalValueIsWarning(t *testing.T) {
	expected := parseValues(t, "id,name,lat,lng\n1,Lakeview,42,-75\n", Options{})
	for column, value := range map[string]string{
		"type": "spa", "phone": "1.60756E+10", "trauma_level": "VI", "helipad": "roof",
		"specialties": "dentistry", "status": "pending", "icu_beds": "1000", "burn_beds": "-1", "nicu_beds": "2.5",
	} {
		t.Run(column, func(t *testing.T) {
			file := parseContent(t, "id,name,lat,lng,"+column+"\n1,Lakeview,42,-75,"+value+"\n", Options{})

			require.Len(t, file.Problems, 1)
			assert.Contains(t, file.Problems[0].String(), `warning: line 2, column "`+column+`": "`+value+`"`)
			assert.Equal(t, expected, getOnlyEntryValues(t, file))
		})
	}
}

func TestPositiveLongitudeIsValidWhereItIsPlausible(t *testing.T) {
	for name, testCase := range map[string]struct{ position, region string }{
		"Guam":              {"13.5,144.8", "US"},
		"Saipan":            {"15.2,145.7", "US"},
		"western Aleutians": {"52.7,174.1", "US"},
		"equator":           {"0,32.5", "US"},
		"India":             {"28.6,77.2", "IN"},
	} {
		t.Run(name, func(t *testing.T) {
			entry := parseValues(t, editCleanFile("42.5,-75.25", testCase.position), Options{PhoneRegion: testCase.region})

			assert.Positive(t, entry.Position.Lng)
		})
	}
}

func TestParseTraumaReadsAgencySpellings(t *testing.T) {
	for text, expected := range map[string]Trauma{
		"":                                  {},
		"LEVEL I PEDIATRIC REHAB":           {},
		"TRH":                               {IsDesignated: true},
		"iv":                                {IsDesignated: true, Level: "IV"},
		"Level 3":                           {IsDesignated: true, Level: "III"},
		"Level II Trauma Center":            {IsDesignated: true, Level: "II"},
		"LEVEL II / PEDIATRIC":              {IsDesignated: true, Level: "II"},
		"LEVEL I ADULT, LEVEL II PEDIATRIC": {IsDesignated: true, Level: "I"},
	} {
		trauma, err := parseTrauma(text)

		require.NoError(t, err, text)
		assert.Equal(t, expected, trauma, text)
	}
}

func TestParseSpecialtiesSeparatesKnownFromUnknownNames(t *testing.T) {
	specialties, unknownNames := parseSpecialties("ECMO | pediatricCriticalCare; Cardiac surgery, neurosurgery| dentistry|")

	assert.Equal(t, model.Specialties{"ecmo", "pediatricCriticalCare", "cardiacSurgery", "neurosurgery"}, specialties)
	assert.Equal(t, []string{"dentistry"}, unknownNames)
}
