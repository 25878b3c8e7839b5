package httpapi

import (
	"context"

	"wardline/server/internal/alert"
)

func (h *Handlers) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	params := request.Params
	list, err := h.Alerts.List(ctx, getActor(ctx), params.Since, toPage(params.Limit, params.Offset))
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Alerts.CountUnread(ctx, getActor(ctx))
	return ListAlerts200JSONResponse{Items: convertItems(list.Items, ToAlert), HasMore: list.HasMore, UnreadCount: unreadCount}, err
}

func (h *Handlers) MarkAlertsRead(ctx context.Context, request MarkAlertsReadRequestObject) (MarkAlertsReadResponseObject, error) {
	if err := h.Alerts.MarkRead(ctx, getActor(ctx), request.Body.ID, request.Body.UpdatedAt); err != nil {
		return nil, err
	}
	unreadCount, err := h.Alerts.CountUnread(ctx, getActor(ctx))
	return MarkAlertsRead200JSONResponse{UnreadCount: unreadCount}, err
}

// ToAlert returns the form of an alert that both the API and the socket send.
func ToAlert(view alert.View) Alert {
	return Alert{
		ID:           view.ID,
		UserID:       view.UserID,
		HospitalID:   view.HospitalID,
		HospitalName: view.HospitalName,
		ProjectID:    view.ProjectID,
		ProjectLabel: view.ProjectLabel,
		Kind:         view.Kind,
		Title:        view.FormatTitle(),
		Before:       view.FormatBefore(),
		After:        view.FormatAfter(),
		Diversion:    view.AfterDiversion,
		CanAccept:    view.CanAccept(),
		Read:         view.Read,
		CreatedAt:    view.CreatedAt,
		UpdatedAt:    view.UpdatedAt,
	}
}
