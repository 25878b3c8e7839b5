package httpapi

import (
	"context"

	"wardline/server/internal/model"
	"wardline/server/internal/project"
)

func (h *Handlers) ListProjects(ctx context.Context, request ListProjectsRequestObject) (ListProjectsResponseObject, error) {
	params := request.Params
	scope := model.GetOrDefault(params.Scope, model.ProjectScopeAll)
	list, err := h.Projects.List(ctx, getActor(ctx), scope, toPage(params.Limit, params.Offset))
	return ListProjects200JSONResponse{Items: convertItems(list.Items, toProjectSummary), HasMore: list.HasMore}, err
}

func (h *Handlers) CreateProject(ctx context.Context, request CreateProjectRequestObject) (CreateProjectResponseObject, error) {
	body := request.Body
	detail, err := h.Projects.Create(ctx, getActor(ctx), project.CreateInput{
		ID:        body.ID,
		Label:     body.Label,
		Specialty: body.Specialty,
		BedType:   body.BedType,
		Urgency:   body.Urgency,
		Origin:    project.Origin{Lat: *body.OriginLat, Lng: *body.OriginLng, Name: body.OriginName, HospitalID: body.OriginHospitalID},
	})
	return CreateProject201JSONResponse(toProjectDetail(detail)), err
}

func (h *Handlers) GetProject(ctx context.Context, request GetProjectRequestObject) (GetProjectResponseObject, error) {
	detail, err := h.Projects.Get(ctx, getActor(ctx), request.ID)
	return GetProject200JSONResponse(toProjectDetail(detail)), err
}

func (h *Handlers) UpdateProject(ctx context.Context, request UpdateProjectRequestObject) (UpdateProjectResponseObject, error) {
	body := request.Body
	origin, err := toOrigin(body)
	if err != nil {
		return nil, err
	}
	detail, err := h.Projects.Update(ctx, getActor(ctx), request.ID, project.UpdateInput{
		Label:      body.Label,
		Specialty:  body.Specialty,
		BedType:    body.BedType,
		Urgency:    body.Urgency,
		Origin:     origin,
		Status:     body.Status,
		AssigneeID: body.AssigneeID,
	})
	return UpdateProject200JSONResponse(toProjectDetail(detail)), err
}

func (h *Handlers) RecordSearch(ctx context.Context, request RecordSearchRequestObject) (RecordSearchResponseObject, error) {
	detail, err := h.Projects.RecordSearch(ctx, getActor(ctx), request.ID)
	return RecordSearch200JSONResponse(toProjectDetail(detail)), err
}

func (h *Handlers) WatchHospital(ctx context.Context, request WatchHospitalRequestObject) (WatchHospitalResponseObject, error) {
	return WatchHospital204Response{}, h.Projects.WatchHospital(ctx, getActor(ctx), request.ID, request.HospitalID)
}

func (h *Handlers) UnwatchHospital(ctx context.Context, request UnwatchHospitalRequestObject) (UnwatchHospitalResponseObject, error) {
	return UnwatchHospital204Response{}, h.Projects.UnwatchHospital(ctx, getActor(ctx), request.ID, request.HospitalID)
}

// toOrigin returns nil when the patch does not change the origin.
func toOrigin(patch *ProjectPatch) (*project.Origin, error) {
	switch {
	case patch.OriginLat == nil && patch.OriginLng == nil && patch.OriginName == nil && patch.OriginHospitalID == nil:
		return nil, nil
	case patch.OriginLat == nil:
		return nil, model.NewFieldError("originLat", "is required to change the origin")
	case patch.OriginLng == nil:
		return nil, model.NewFieldError("originLng", "is required to change the origin")
	default:
		return &project.Origin{Lat: *patch.OriginLat, Lng: *patch.OriginLng, Name: patch.OriginName, HospitalID: patch.OriginHospitalID}, nil
	}
}

func toProjectSummary(summary project.Summary) Project {
	return Project{
		ID:               summary.ID,
		TeamID:           summary.TeamID,
		OwnerID:          summary.OwnerID,
		AssigneeID:       summary.AssigneeID,
		AssigneeName:     summary.AssigneeName,
		Label:            summary.Label,
		Specialty:        summary.Specialty,
		BedType:          summary.BedType,
		Urgency:          summary.Urgency,
		OriginLat:        summary.OriginLat,
		OriginLng:        summary.OriginLng,
		OriginName:       summary.OriginName,
		OriginHospitalID: summary.OriginHospitalID,
		Status:           summary.Status,
		WatchCount:       summary.WatchCount,
		LatestContact:    toContact(summary.Contacts.FindLatest()),
		Acceptance:       toContact(summary.Contacts.FindAcceptance()),
		CreatedAt:        summary.CreatedAt,
		UpdatedAt:        summary.UpdatedAt,
	}
}

func toProjectDetail(detail project.Detail) Project {
	result := toProjectSummary(detail.Summary)
	result.Contacts = new(convertItems(detail.Contacts.ListLatestPerHospital(), toContact))
	result.WatchedHospitals = new(convertItems(detail.WatchedHospitals, toHospitalMatch))
	return result
}

func toContact(contact *project.Contact) *Contact {
	if contact == nil {
		return nil
	}
	return &Contact{
		HospitalID:             contact.HospitalID,
		HospitalName:           contact.HospitalName,
		Outcome:                contact.Outcome,
		DeclineReason:          contact.DeclineReason,
		AcceptingClinicianName: contact.AcceptingClinicianName,
		Visibility:             contact.Visibility,
		At:                     contact.At,
	}
}
