package project

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
)

func TestComputeStatus(t *testing.T) {
	for name, testCase := range map[string]struct {
		status, expectedStatus       model.ProjectStatus
		newOutcome                   model.Outcome
		hadAcceptance, hasAcceptance bool
	}{
		"pending skips searching":     {status: "open", newOutcome: "pending", expectedStatus: "requested"},
		"accepted skips requested":    {status: "open", newOutcome: "accepted", hasAcceptance: true, expectedStatus: "accepted"},
		"declined keeps the status":   {status: "requested", newOutcome: "declined", expectedStatus: "requested"},
		"no answer keeps the status":  {status: "searching", newOutcome: "noAnswer", expectedStatus: "searching"},
		"pending never moves back":    {status: "accepted", newOutcome: "pending", expectedStatus: "accepted"},
		"withdrawn acceptance":        {status: "accepted", hadAcceptance: true, expectedStatus: "searching"},
		"manual acceptance stays":     {status: "accepted", newOutcome: "declined", expectedStatus: "accepted"},
		"superseded acceptance":       {status: "searching", newOutcome: "accepted", expectedStatus: "searching"},
		"text edit keeps manual move": {status: "searching", hadAcceptance: true, hasAcceptance: true, expectedStatus: "searching"},
		"closed is final":             {status: "closed", newOutcome: "accepted", hasAcceptance: true, expectedStatus: "closed"},
	} {
		t.Run(name, func(t *testing.T) {
			status := computeStatus(testCase.status, testCase.newOutcome, testCase.hadAcceptance, testCase.hasAcceptance)

			assert.Equal(t, testCase.expectedStatus, status)
		})
	}
}
