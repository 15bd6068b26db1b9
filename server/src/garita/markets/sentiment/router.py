# PENDING(lead)
from fastapi import APIRouter

router = APIRouter()
