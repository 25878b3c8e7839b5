package phone

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeReadsUsualSpellings(t *testing.T) {
	for text, expected := range map[string]string{
		"(202) 555-0142":         "+12025550142",
		"202.555.0142":           "+12025550142",
		"1-202-555-0142":         "+12025550142",
		"12025550142":            "+12025550142",
		"tel:+1-202-555-0142":    "+12025550142",
		"(202) 555-0142 ext. 12": "+12025550142;ext=12",
		"202-555-0142 x12":       "+12025550142;ext=12",
		"+12025550142;ext=12":    "+12025550142;ext=12",
	} {
		t.Run(text, func(t *testing.T) {
			normalized, err := Normalize(text, DefaultRegion)

			require.NoError(t, err)
			assert.Equal(t, expected, normalized)
		})
	}
}

func TestNormalizeRejectsIncompleteNumbers(t *testing.T) {
	for _, text := range []string{"", "555-0142", "switchboard", "202 555 0142 202 555 0143"} {
		_, err := Normalize(text, DefaultRegion)

		assert.ErrorIs(t, err, ErrInvalid, text)
	}
}
