package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/test/harness"
)

func TestDirectoryListsHospitalsWithoutSession(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)

	entries := harness.Decode[httpapi.Directory](scenario.server.NewClient().Get("/directory")).Items

	require.Len(t, entries, 3)
	assert.Equal(t, httpapi.DirectoryEntry{
		ID: scenario.findHospital("9900101").ID, Name: "LakeView Medical Center", Type: "general",
		City: "Oneonta", State: "NY", Lat: 42.45123, Lng: -75.06234, TransferPhone: new("+16075550101"),
	}, entries[0])
}

func TestDirectoryIsNotModifiedForCurrentETag(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)
	client := scenario.server.NewClient()
	client.Headers = map[string]string{"If-None-Match": scenario.getETag()}

	assert.Equal(t, http.StatusNotModified, client.Get("/directory").Status)
}

func TestDirectoryOmitsHospitalClosedSinceETag(t *testing.T) {
	scenario := newDirectoryScenario(t, "id,name,lat,lng\n1,Lakeview,42,-75\n")
	client := scenario.server.NewClient()
	client.Headers = map[string]string{"If-None-Match": scenario.getETag()}

	scenario.importFile("id,name,lat,lng,status\n1,Lakeview,42,-75,closed\n")

	assert.JSONEq(t, `{"items": []}`, client.Get("/directory").Body)
}

func TestDirectoryETagSurvivesUnchangedImport(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)
	etag := scenario.getETag()

	scenario.importFile(directoryWardlineFile)

	assert.Equal(t, etag, scenario.getETag())
}

func TestDirectoryServesPublishedTransferPhoneUnderNewETag(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)
	etag := scenario.getETag()

	scenario.publishFirstStatus("9900101")

	response := scenario.server.NewClient().Get("/directory")
	assert.NotEqual(t, etag, response.Header.Get("ETag"))
	assert.Equal(t, new("+16075550199"), harness.Decode[httpapi.Directory](response).Items[0].TransferPhone)
}

func TestDirectoryETagSurvivesPublishWithSameTransferPhone(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)
	manager := scenario.publishFirstStatus("9900101")
	etag := scenario.getETag()

	manager.PublishStatus(scenario.findHospital("9900101").ID, JSON{"diversion": "open", "transferPhone": "(607) 555-0199"})

	assert.Equal(t, etag, scenario.getETag())
}
