package lettercase

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRestoreConvertsUpperCaseToTitleCase(t *testing.T) {
	for _, expected := range []string{
		"St. Brigid's Hospital of the Valley",
		"The A.B. McKinley-O'Dell Center",
		"Piñon Ridge VA Medical Center II, LLC",
		"12 NW 42nd St, PO Box 7B",
	} {
		assert.Equal(t, expected, Restore(strings.ToUpper(expected), ""))
	}
}

func TestRestoreKeepsMixedCaseText(t *testing.T) {
	assert.Equal(t, "LakeView ER", Restore("LakeView ER", "Lakeview Er"))
}

func TestRestorePrefersKnownSpellingOfSameName(t *testing.T) {
	assert.Equal(t, "The LakeView Clinic", Restore("LAKEVIEW CLINIC, THE, L.L.C.", "The LakeView Clinic"))
}

func TestRestoreIgnoresKnownSpellingOfAnotherName(t *testing.T) {
	assert.Equal(t, "Lakeview Regional", Restore("LAKEVIEW REGIONAL", "LakeView Clinic"))
}
