package alert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
)

var (
	notReportingState = watchedState{hasSpecialty: true}
	noUnitState       = watchedState{diversion: new(model.DiversionOpen), hasSpecialty: true}
)

func newState(diversion model.Diversion, openBeds int) watchedState {
	return watchedState{diversion: &diversion, openBeds: &openBeds, hasSpecialty: true}
}

func removeSpecialty(state watchedState) watchedState {
	state.hasSpecialty = false
	return state
}

func TestClassifyChange(t *testing.T) {
	for name, testCase := range map[string]struct {
		before, after watchedState
		expectedKind  model.AlertKind
	}{
		"1 bed fewer":                     {newState("open", 3), newState("open", 2), ""},
		"1 bed more":                      {newState("open", 1), newState("open", 2), ""},
		"2 beds fewer":                    {newState("open", 3), newState("open", 1), "bedsChanged"},
		"2 beds more":                     {newState("open", 3), newState("open", 5), "bedsChanged"},
		"down to 0":                       {newState("open", 1), newState("open", 0), "bedsChanged"},
		"up from 0":                       {newState("open", 0), newState("open", 1), "bedsChanged"},
		"first count":                     {notReportingState, newState("open", 0), "bedsChanged"},
		"first publish lacks the unit":    {notReportingState, noUnitState, "bedsChanged"},
		"first publish is diverting":      {notReportingState, newState("diverting", 3), "diversionChanged"},
		"unit removed":                    {newState("open", 1), noUnitState, "bedsChanged"},
		"diversion ends":                  {newState("diverting", 3), newState("open", 3), "diversionChanged"},
		"specialty added":                 {removeSpecialty(newState("open", 3)), newState("open", 3), ""},
		"specialty has priority over bed": {newState("open", 3), removeSpecialty(newState("open", 0)), "specialtyChanged"},
		"diversion has top priority":      {newState("open", 3), removeSpecialty(newState("closed", 0)), "diversionChanged"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedKind, classifyChange(testCase.before, testCase.after))
		})
	}
}
