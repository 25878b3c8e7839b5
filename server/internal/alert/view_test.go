package alert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
)

func newView(before, after watchedState) *View {
	return &View{Alert: model.Alert{
		BedType: "icu", Specialty: "cardiology",
		BeforeDiversion: before.diversion, BeforeOpenBeds: before.openBeds, BeforeHasSpecialty: before.hasSpecialty,
		AfterDiversion: *after.diversion, AfterOpenBeds: after.openBeds, AfterHasSpecialty: after.hasSpecialty,
	}}
}

func TestFormatTitle(t *testing.T) {
	for expectedTitle, view := range map[string]*View{
		"Now diverting":            newView(newState("open", 3), newState("diverting", 0)),
		"Now open":                 newView(newState("closed", 3), newState("open", 3)),
		"Cardiology unavailable":   newView(newState("open", 3), removeSpecialty(newState("open", 3))),
		"Cardiology available":     newView(removeSpecialty(newState("open", 3)), newState("open", 3)),
		"No ICU beds left":         newView(newState("open", 3), newState("open", 0)),
		"Down to 1 ICU bed":        newView(newState("open", 3), newState("open", 1)),
		"2 ICU beds opened":        newView(newState("open", 1), newState("open", 3)),
		"3 ICU beds open":          newView(notReportingState, newState("open", 3)),
		"No ICU unit any more":     newView(newState("open", 3), noUnitState),
		"No ICU unit":              newView(removeSpecialty(notReportingState), removeSpecialty(noUnitState)),
		"Back to Open, 3 ICU beds": newView(newState("open", 3), newState("open", 3)),
	} {
		assert.Equal(t, expectedTitle, view.FormatTitle())
	}
}

func TestFormatBeforeSummarizesWholeState(t *testing.T) {
	for expectedSummary, state := range map[string]watchedState{
		"Not reporting":                    notReportingState,
		"Diverting, 3 ICU beds":            newState("diverting", 3),
		"Closed, 0 ICU beds":               newState("closed", 0),
		"Open, no ICU unit, no Cardiology": removeSpecialty(noUnitState),
	} {
		assert.Equal(t, expectedSummary, newView(state, noUnitState).FormatBefore())
	}
}
