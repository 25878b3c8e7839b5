package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/test/fixture"
)

func TestDemandCountsTransfersAndOutcomesOfOneBedType(t *testing.T) {
	scenario := newTransferScenario(t)
	for _, bedType := range []string{"icu", "medSurg"} {
		scenario.manager.WatchHospital(scenario.manager.CreateProject(JSON{"bedType": bedType}).ID, scenario.hospital.ID)
	}
	scenario.logOutcome("accepted", nil)
	scenario.logOutcome("declined", JSON{"declineReason": "noBed"})
	scenario.logOutcome("pending", nil)

	response := scenario.manager.Get(scenario.hospitalPath + "/demand?bedType=icu")

	assert.JSONEq(t, `{"openBeds": 3, "watchCount": 2, "pendingCount": 1, "acceptedCount": 1, "declinedCount": 1,
		"declineReasons": [{"reason": "noBed", "count": 1}]}`, response.Body)
}

func TestTransferAcceptedElsewhereIsNotPendingDemand(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.logOutcome("pending", nil)

	scenario.logOutcome("accepted", JSON{"hospitalId": scenario.server.SeedHospital(fixture.Hospital{}).ID})

	assert.Zero(t, scenario.getDemand().PendingCount)
}
