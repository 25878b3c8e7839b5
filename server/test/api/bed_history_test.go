package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/test/harness"
)

func (s transferScenario) getBedHistory(bedType string) (history httpapi.BedHistory, openBedCounts []int) {
	history = harness.Decode[httpapi.BedHistory](s.coordinator.Get(s.hospitalPath + "/bed-history?bedType=" + bedType))
	for _, count := range history.Items {
		openBedCounts = append(openBedCounts, count.OpenBeds)
	}
	return history, openBedCounts
}

func TestBedHistoryListsChangesFromCountAtPeriodStart(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishOpenBeds(7)
	scenario.server.Clock.Advance(25 * time.Hour)
	for _, openBeds := range []int{0, 0, 2} {
		scenario.publishOpenBeds(openBeds)
	}

	history, openBedCounts := scenario.getBedHistory("icu")

	require.Equal(t, []int{7, 0, 2}, openBedCounts)
	assert.Equal(t, history.From, history.Items[0].At)
}

func TestBedHistoryOfRemovedUnitEndsAtZero(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.manager.PublishStatus(scenario.hospital.ID, buildUnitUpdate("icu", 0, 0))

	_, openBedCounts := scenario.getBedHistory("icu")

	assert.Equal(t, []int{3, 0}, openBedCounts)
}

func TestBedHistoryOfNewUnitStartsAtItsFirstCount(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.manager.PublishStatus(scenario.hospital.ID, buildUnitUpdate("burn", 4, 2))

	_, openBedCounts := scenario.getBedHistory("burn")

	assert.Equal(t, []int{2}, openBedCounts)
}
